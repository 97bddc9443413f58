import type { TyreSeason } from '@domkrat/core/tyreStorage/schemas';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TireIcon } from 'phosphor-react-native/src/icons/Tire';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { IconComponent } from '../../../ui';

const SEASON_ICONS: Record<TyreSeason, IconComponent> = {
  summer: SunIcon,
  winter: SnowflakeIcon,
  all_season: TireIcon,
};

export function getSeasonIcon(season: TyreSeason): IconComponent {
  return getEnumEntry(SEASON_ICONS, season, TireIcon);
}
