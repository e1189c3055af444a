export const TEST_PASSWORD = "forklift-on-ramp-7";
