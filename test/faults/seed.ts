export const SEED = Number(process.env.FAULT_SEED ?? 1);
