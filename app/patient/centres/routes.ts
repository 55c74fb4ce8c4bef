import { CentreComparisonScreen } from './CentreComparisonScreen';
import { CentreProfileScreen } from './CentreProfileScreen';
import { CentreReviewsScreen } from './CentreReviewsScreen';
import { CentreSearchScreen } from './CentreSearchScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    CentreSearch: { areaId?: string } | undefined;
    CentreComparison: { centreIds: string[] };
    CentreProfile: { centreId: string };
    CentreReviews: { centreId: string };
  }
}

export const centreSearchScreens = {
  CentreSearch: CentreSearchScreen,
  CentreComparison: CentreComparisonScreen,
};

/** Staff open these too, for their own centre. */
export const centreProfileScreens = {
  CentreProfile: CentreProfileScreen,
  CentreReviews: CentreReviewsScreen,
};
