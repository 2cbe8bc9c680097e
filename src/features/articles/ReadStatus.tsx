import { type ReactElement, useEffect, useState } from 'react';

import { Notice } from '@/components/Notice';
import { ARTICLE_IDS } from '@/content/articles';
import { countReadArticles } from '@/domain/achievements/achievements';
import { useAppStore } from '@/state/AppContext';

import { useIsArticleRead } from './useIsArticleRead';

interface ReadStatusProps {
  articleId: string;
  hasReachedEnd: boolean;
}

/** Stores the read once `hasReachedEnd` is true, and shows the result. */
export function ReadStatus({ articleId, hasReachedEnd }: ReadStatusProps): ReactElement | null {
  const isRead = useIsArticleRead(articleId);
  const readCount = useAppStore('progress', ({ articleReads }) =>
    countReadArticles(ARTICLE_IDS, articleReads),
  );
  const markArticleRead = useAppStore('progress', (state) => state.markArticleRead);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    if (hasReachedEnd && !isRead && !hasWriteFailed)
      markArticleRead(articleId).catch(() => setHasWriteFailed(true));
  }, [articleId, hasReachedEnd, hasWriteFailed, isRead, markArticleRead]);

  if (isRead) {
    return (
      <Notice
        icon="checkmark-circle"
        tone="success"
        title="Finished"
        message={`You’ve read ${readCount} of ${ARTICLE_IDS.length} polar articles.`}
      />
    );
  }
  if (!hasWriteFailed) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      title="Couldn’t mark this as read"
      message="Check that your phone has free storage."
      action={{ label: 'Try again', onPress: () => setHasWriteFailed(false) }}
    />
  );
}
