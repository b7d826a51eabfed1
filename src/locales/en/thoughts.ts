export const thoughts = {} as const;
