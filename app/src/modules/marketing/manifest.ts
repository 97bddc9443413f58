import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { marketingCodeMessages } from './model/codeMessages';
import { marketingActionDescriptions } from './model/marketingActionDescriptions';
import { CampaignListScreen } from './screens/CampaignListScreen';
import { CampaignScreen } from './screens/CampaignScreen';
import { MapLinksScreen } from './screens/MapLinksScreen';
import { ReviewFormScreen } from './screens/ReviewFormScreen';
import { ReviewListScreen } from './screens/ReviewListScreen';
import { WinbackScreen } from './screens/WinbackScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Reviews: undefined;
    ReviewForm: { reviewId?: string } | undefined;
    MapLinks: undefined;
    Winback: undefined;
    Campaigns: undefined;
    Campaign: { campaignId: string };
  }
}

const permission = 'marketing.manage';

export const marketingManifest = {
  screens: [
    {
      name: 'Reviews',
      component: ReviewListScreen,
      path: 'reviews',
      permission,
      menuEntry: { group: 'clients', position: 10, title: 'Отзывы', icon: StarIcon },
    },
    { name: 'ReviewForm', component: ReviewFormScreen, path: 'review-form', permission },
    {
      name: 'MapLinks',
      component: MapLinksScreen,
      path: 'map-links',
      permission: [permission, 'settings.manage'],
      menuEntry: {
        group: 'clientSettings',
        position: 20,
        title: 'Ссылки на карты',
        subtitle: 'Где клиенты оставляют отзывы',
        icon: MapPinIcon,
      },
    },
    {
      name: 'Winback',
      component: WinbackScreen,
      path: 'winback',
      permission,
      menuEntry: { group: 'clients', position: 20, title: 'Давно не были', icon: MegaphoneIcon },
    },
    { name: 'Campaigns', component: CampaignListScreen, path: 'campaigns', permission },
    { name: 'Campaign', component: CampaignScreen, path: 'campaign/:campaignId', permission },
  ],
  codeMessages: marketingCodeMessages,
  actionDescriptions: marketingActionDescriptions,
} satisfies ModuleManifest;
