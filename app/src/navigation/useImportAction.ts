import { isImportPermitted, type ImportEntityType } from '@domkrat/core/imports/fields';
import { useNavigation } from '@react-navigation/native';
import { usePermissions } from '../sync/useCache';
import type { StateAction } from '../ui';

/** Returns the link from an empty list to the import, or false without the permission. */
export function useImportAction(entityType: ImportEntityType): StateAction | false {
  const navigation = useNavigation();
  const canImport = isImportPermitted({ entityType, permissions: usePermissions() });

  return (
    canImport && {
      label: 'Загрузить из Excel или 1С',
      onPress: () => navigation.navigate('Import'),
    }
  );
}
