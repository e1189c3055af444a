// Stands in for the stylesheet, which only Metro compiles.
