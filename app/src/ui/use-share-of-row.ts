import { useWindowDimensions } from 'react-native';

/** The style of something in a wrapping row that needs `width` at normal text size, and more at larger ones. */
export const useShareOfRow = (width: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: width * useWindowDimensions().fontScale,
});
