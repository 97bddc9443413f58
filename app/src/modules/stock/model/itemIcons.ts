import { CarBatteryIcon } from 'phosphor-react-native/src/icons/CarBattery';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { DiscIcon } from 'phosphor-react-native/src/icons/Disc';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { EngineIcon } from 'phosphor-react-native/src/icons/Engine';
import { FanIcon } from 'phosphor-react-native/src/icons/Fan';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HeadlightsIcon } from 'phosphor-react-native/src/icons/Headlights';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { NutIcon } from 'phosphor-react-native/src/icons/Nut';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { SprayBottleIcon } from 'phosphor-react-native/src/icons/SprayBottle';
import { SteeringWheelIcon } from 'phosphor-react-native/src/icons/SteeringWheel';
import { TireIcon } from 'phosphor-react-native/src/icons/Tire';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { IconComponent } from '../../../ui';

/** The first match wins, so an oil filter is a filter and brake fluid is a fluid. */
const ICON_RULES: [pattern: RegExp, icon: IconComponent][] = [
  [/фильтр.*(салон|возд)|(салон|возд).*фильтр/, WindIcon],
  [/фильтр/, FunnelIcon],
  [/щ[её]тк|дворник/, CloudRainIcon],
  [/очистител|смазк|герметик|хими/, SprayBottleIcon],
  [/масл[оа](?![а-я])|антифриз|тосол|жидкост|омыват/, DropIcon],
  [/болт|гайк|шайб|хомут|клипс|креп[её]ж/, NutIcon],
  [/тормоз|колодк|суппорт/, DiscIcon],
  [/аккумулятор|акб/, CarBatteryIcon],
  [/свеч|катушк|зажиган|предохранител|датчик|генератор|стартер|электр/, LightningIcon],
  [/ламп|фар[аы]|фонар/, HeadlightsIcon],
  [/(^|\s)шин[аы]|покрышк|кол[её]с/, TireIcon],
  [/радиатор|термостат|помп|вентилятор|охлажд/, FanIcon],
  [/рулев|амортизатор|стойк|рычаг|шаров|сайлентблок|пружин|подвеск/, SteeringWheelIcon],
  [/рем[её]н|ремн|ролик|подшипник|шрус|сцеплен|грм/, GearSixIcon],
  [/двигател|прокладк|сальник|поршн|клапан/, EngineIcon],
];

function findIcon(text: string): IconComponent | undefined {
  const lowerCaseText = text.toLowerCase();
  return ICON_RULES.find(([pattern]) => pattern.test(lowerCaseText))?.[1];
}

export function getItemIcon(name: string, categoryName = ''): IconComponent {
  return findIcon(name) ?? findIcon(categoryName) ?? PackageIcon;
}
