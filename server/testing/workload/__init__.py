"""Data and requests that the query-count tests and the benchmarks in `bench/` share."""
