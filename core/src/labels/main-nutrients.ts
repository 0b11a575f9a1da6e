export const MACROS = ['fatG', 'carbsG', 'proteinG'] as const;
/** What every label prints, and the 4/9/4 check ties together. */
export const MAIN_NUTRIENTS = ['kcal', ...MACROS] as const;
