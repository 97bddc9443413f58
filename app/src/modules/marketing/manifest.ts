import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { CampaignListScreen } from './screens/CampaignListScreen';
import { CampaignScreen } from './screens/CampaignScreen';
import { MapLinksScreen } from './screens/MapLinksScreen';
import { ReviewFormScreen } from './screens/ReviewFormScreen';
import { ReviewListScreen } from './screens/ReviewListScreen';
import { WinbackScreen } from './screens/WinbackScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Reviews: undefined;
    ReviewForm: undefined;
    MapLinks: undefined;
    Winback: undefined;
    Campaigns: undefined;
    Campaign: { campaignId: string };
  }
}

const permission = 'marketing.manage';

export const marketingScreens: ScreenDefinition[] = [
  { name: 'Reviews', component: ReviewListScreen, path: 'reviews', permission },
  { name: 'ReviewForm', component: ReviewFormScreen, path: 'review-form', permission },
  {
    name: 'MapLinks',
    component: MapLinksScreen,
    path: 'map-links',
    permission: [permission, 'settings.manage'],
  },
  { name: 'Winback', component: WinbackScreen, path: 'winback', permission },
  { name: 'Campaigns', component: CampaignListScreen, path: 'campaigns', permission },
  { name: 'Campaign', component: CampaignScreen, path: 'campaign/:campaignId', permission },
];
