import type { Item } from '@domkrat/core/stock/schemas';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { CORNER_RADII } from '../../../theme';
import { IconTile } from '../../../ui';
import { MediaImage } from '../../media/components/MediaImage';
import { getItemIcon } from '../model/itemIcons';

export function ItemThumbnail({ item, size = 48 }: { item: Item; size?: number }): ReactNode {
  const category = useRow('categories', item.category_id);
  const [photoId] = item.photos;

  return photoId ? (
    <MediaImage
      mediaId={photoId}
      style={{ width: size, height: size, borderRadius: CORNER_RADII.row }}
    />
  ) : (
    <IconTile icon={getItemIcon(item.name, category?.name)} size={size} />
  );
}
