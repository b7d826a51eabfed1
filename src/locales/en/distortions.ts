export const distortions = {} as const;
