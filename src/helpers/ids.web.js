export const createId = () => crypto.randomUUID();
