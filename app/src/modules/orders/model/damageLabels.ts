import {
  BODY_PARTS,
  type BodyPart,
  type DamageKind,
  type DamageMark,
} from '@domkrat/core/orders/damageMarks';
import { getEnumEntry } from '../../../common/getEnumEntry';

export const BODY_PART_LABELS: Record<BodyPart, string> = {
  front_bumper: 'Передний бампер',
  hood: 'Капот',
  windscreen: 'Лобовое стекло',
  roof: 'Крыша',
  rear_window: 'Заднее стекло',
  trunk: 'Багажник',
  rear_bumper: 'Задний бампер',
  front_left_fender: 'Переднее левое крыло',
  front_left_door: 'Передняя левая дверь',
  rear_left_door: 'Задняя левая дверь',
  rear_left_fender: 'Заднее левое крыло',
  front_right_fender: 'Переднее правое крыло',
  front_right_door: 'Передняя правая дверь',
  rear_right_door: 'Задняя правая дверь',
  rear_right_fender: 'Заднее правое крыло',
};

/** The first letters differ, because they stand for the kinds on the drawing. */
export const DAMAGE_KIND_LABELS: Record<DamageKind, string> = {
  scratch: 'Царапина',
  dent: 'Вмятина',
  chip: 'Скол',
  crack: 'Трещина',
  rust: 'Ржавчина',
};

function listKindLabels(marks: readonly DamageMark[], part: BodyPart): string[] {
  return marks
    .filter((mark) => mark.body_part === part)
    .map((mark) => getEnumEntry(DAMAGE_KIND_LABELS, mark.kind, 'Повреждение'));
}

/** Returns `ЦВ` for a part with a scratch and a dent, and an empty string for an intact one. */
export function formatDamageInitials(marks: readonly DamageMark[], part: BodyPart): string {
  return listKindLabels(marks, part)
    .map((label) => label[0])
    .join('');
}

/** Returns a text such as `Капот: скол, вмятина` for each damaged part. */
export function describeDamage(marks: readonly DamageMark[]): string[] {
  return BODY_PARTS.flatMap((part) => {
    const kinds = listKindLabels(marks, part).join(', ').toLowerCase();
    return kinds ? [`${BODY_PART_LABELS[part]}: ${kinds}`] : [];
  });
}
