export function registerPlanner() {}
