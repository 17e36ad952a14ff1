import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Screen } from '@/components';
import { SuspensionBanner } from '@/components/safety';

import { AboutGroup } from '../components/AboutGroup';
import { AccountGroup } from '../components/AccountGroup';
import { IdentityRow } from '../components/IdentityRow';
import { PlanGroup } from '../components/PlanGroup';
import { SignOutButton } from '../components/SignOutButton';
import { ThemeRow } from '../components/ThemeRow';
import { UnitsRow } from '../components/UnitsRow';

/** Rows that other features contribute, by group. Each component renders one row. */
export type SettingsRows = Record<
  'identity' | 'preferences' | 'community' | 'privacy',
  ComponentType[]
>;

function RowGroup({ title, rows }: { title?: string; rows: ComponentType[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <ListGroup title={title}>
      {rows.map((SettingsRow, rowIndex) => (
        <SettingsRow key={rowIndex} />
      ))}
    </ListGroup>
  );
}

interface SettingsScreenProps {
  rows: SettingsRows;
  /** Number of items other than records that sign-out would discard, such as chat messages. */
  unsentItemCount: number;
}

export function SettingsScreen({ rows, unsentItemCount }: SettingsScreenProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <SuspensionBanner />
      <RowGroup rows={[IdentityRow, ...rows.identity]} />
      <PlanGroup />
      <RowGroup title={t('groups.preferences')} rows={[...rows.preferences, UnitsRow, ThemeRow]} />
      <RowGroup title={t('groups.community')} rows={rows.community} />
      <RowGroup title={t('groups.privacy')} rows={rows.privacy} />
      <AccountGroup />
      <AboutGroup />
      <SignOutButton unsentItemCount={unsentItemCount} />
    </Screen>
  );
}
