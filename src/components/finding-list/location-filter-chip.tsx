import type { ReactElement } from 'react';

import { isSameLocation, type NamedLocation } from '../../domain/finding-filter';
import { FilterChip } from '../../ui/filter-chip';
import { GroupItem } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { useOverlay } from '../../ui/overlay';
import { Sheet } from '../../ui/sheet';

export const allLocations: NamedLocation = { name: 'All locations', filter: {} };

interface LocationFilterProps {
  locations: readonly NamedLocation[];
  value: NamedLocation;
  onChange: (location: NamedLocation) => void;
}

function LocationSheet({
  locations,
  value,
  onChange,
  onClose,
}: LocationFilterProps & { onClose: () => void }): ReactElement {
  const options = [
    allLocations,
    ...[...locations].sort((first, second) => first.name.localeCompare(second.name)),
  ];
  return (
    <Sheet title="Location" layout="fixed" onClose={onClose}>
      <List
        data={options}
        renderItem={({ item, index }) => {
          const isSelected = isSameLocation(item.filter, value.filter);
          return (
            <GroupItem isFirst={index === 0} isLast={index === options.length - 1}>
              <ListRow
                title={item.name}
                titleVariant={isSelected ? 'heading' : 'body'}
                subtitle={item.filter.senderLocationName && 'Received audits'}
                role="radio"
                isChecked={isSelected}
                trailing={isSelected && <Icon name="check" color="accent" />}
                onPress={() => onChange(item)}
              />
            </GroupItem>
          );
        }}
      />
    </Sheet>
  );
}

export function LocationFilterChip(props: LocationFilterProps): ReactElement {
  const { showOverlay } = useOverlay();

  async function chooseLocation(): Promise<void> {
    const location = await showOverlay<NamedLocation>((close) => (
      <LocationSheet {...props} onChange={close} onClose={() => close()} />
    ));
    if (location) props.onChange(location);
  }

  return (
    <FilterChip
      isDropdown
      label={props.value.name}
      accessibilityLabel={`Location: ${props.value.name}`}
      isSelected={props.value !== allLocations}
      onPress={() => void chooseLocation()}
    />
  );
}
