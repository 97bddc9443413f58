import { useNavigation } from '@react-navigation/native';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../../sync/useCache';
import { ListCard, ListRow } from '../../../ui';
import { useOrganisationList } from '../hooks/useOrganisationList';
import { describeUnsentEdits } from '../model/organisationLabels';

/** Hidden for a login that has one organisation. */
export function OrganisationSwitchRow(): ReactNode {
  const navigation = useNavigation();
  const { name } = useOrganisation();
  const { data: organisations = [] } = useOrganisationList();
  if (organisations.length < 2) {
    return null;
  }

  const unsentEditsText = describeUnsentEdits(organisations);
  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={unsentEditsText || 'Сменить организацию'}
        icon={StorefrontIcon}
        iconTone={unsentEditsText ? 'warning' : 'brand'}
        onPress={() => navigation.navigate('OrganisationList')}
      />
    </ListCard>
  );
}
