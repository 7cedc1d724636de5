import type { ReactElement } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { formatCount } from '@/logic/format';
import type { StatusGroup } from '@/logic/import/import-preview';

interface StatusSwitchesProps {
  groups: readonly StatusGroup[];
  excludedKeys: readonly string[];
  onChange(excludedKeys: readonly string[]): void;
}

export function StatusSwitches({
  groups,
  excludedKeys,
  onChange,
}: StatusSwitchesProps): ReactElement | null {
  if (groups.length === 0) return null;
  return (
    <RowGroup>
      {groups.map(({ status, rows }) => (
        <SwitchRow
          key={status.key}
          label={status.label}
          description={formatCount(rows.length, 'book')}
          isOn={!excludedKeys.includes(status.key)}
          onChange={(isOn) =>
            onChange(
              isOn
                ? excludedKeys.filter((key) => key !== status.key)
                : [...excludedKeys, status.key],
            )
          }
        />
      ))}
    </RowGroup>
  );
}
