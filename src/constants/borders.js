// NativeWind compiles border-s and border-e to left and right borders, which phones do not mirror.
export const START_BORDER = { borderStartWidth: 1 };
export const END_BORDER = { borderEndWidth: 1 };
