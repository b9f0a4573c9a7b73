"""A stand-in for TDX that speaks its wire format. Its timetables and live data are invented."""
