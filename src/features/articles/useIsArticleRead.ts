import { useAppStore } from '@/state/AppContext';

export function useIsArticleRead(articleId: string): boolean {
  return useAppStore('progress', ({ articleReads }) => articleReads.some(({ id }) => id === articleId));
}
