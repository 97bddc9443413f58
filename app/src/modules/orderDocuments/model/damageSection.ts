import { html, type Html } from '@domkrat/core/common/html';
import { BODY_PARTS, type BodyPart, type DamageMark } from '@domkrat/core/orders/damageMarks';
import {
  DETAIL_SHAPES,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  PART_SHAPES,
  type Shape,
} from '../../orders/model/carDiagram';
import { describeDamage, formatDamageInitials } from '../../orders/model/damageLabels';

function renderShape({ path, transform }: Shape, fill: string): Html {
  return html`<path d="${path}" transform="${transform}" fill="${fill}" stroke="dimgray" />`;
}

function renderMarker(marks: readonly DamageMark[], part: BodyPart): Html | false {
  const { x, y, width, height } = PART_SHAPES[part].box;
  const initials = formatDamageInitials(marks, part);

  return (
    initials !== '' && html`<text x="${x + width / 2}" y="${y + height / 2}">${initials}</text>`
  );
}

export function renderDamageDiagram(marks: readonly DamageMark[]): Html {
  const parts = BODY_PARTS.map((part) =>
    renderShape(PART_SHAPES[part], formatDamageInitials(marks, part) ? 'lightgray' : 'white'),
  );

  return html`<div class="diagram unbroken">
    <svg viewBox="0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}">
      ${parts} ${DETAIL_SHAPES.map((shape) => renderShape(shape, 'white'))}
      ${BODY_PARTS.map((part) => renderMarker(marks, part))}
    </svg>
    <div>${describeDamage(marks).map((text) => html`<p>${text}</p>`)}</div>
  </div>`;
}
