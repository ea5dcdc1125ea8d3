/** Android's AsyncStorage cannot safely read a larger row. */
export const MAX_CATALOGUE_BYTES = 1_500_000;
export const MAX_UNPACKED_BYTES = 1_000_000_000;
export const MAX_ENTRY_COUNT = 50_000;
export const MAX_JSON_FILE_BYTES = 32_000_000;
