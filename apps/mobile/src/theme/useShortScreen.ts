import { useWindowDimensions } from 'react-native';

/** On a short phone, pictures and spacing give way to content. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < 700;
}
