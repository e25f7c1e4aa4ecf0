// Class names are not resolved in these tests; the browser tests cover the look.
