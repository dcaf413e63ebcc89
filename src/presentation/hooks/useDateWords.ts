import { dateWords, type DateWords } from '../format';
import { useApp } from './useApp';

export function useDateWords(): DateWords {
  return dateWords(useApp().dayFirst);
}
