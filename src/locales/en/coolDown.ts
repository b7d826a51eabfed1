export const coolDown = {} as const;
