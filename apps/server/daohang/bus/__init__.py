"""City buses and intercity coaches."""
