import { ArticleScreen } from './ArticleScreen';
import { ArticlesScreen } from './ArticlesScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    Articles: undefined;
    Article: { articleId: string };
  }
}

export const articleScreens = { Articles: ArticlesScreen, Article: ArticleScreen };
