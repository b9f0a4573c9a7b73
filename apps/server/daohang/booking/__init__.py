"""Deep links into the operators' booking apps."""
