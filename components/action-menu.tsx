import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { Stack } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import type { Ink } from './theme';

export interface MenuAction {
  label: string;
  hint?: string;
  icon: IconName;
  onPress: () => unknown;
  danger?: boolean;
}

/** Falsy entries are left out, so `allowed && { ... }` works. */
export type MenuActions = readonly (MenuAction | false | null | undefined)[];

interface MenuProps {
  /** What the actions apply to. */
  title: string;
  actions: MenuActions;
}

/** A sheet of actions, for a menu that something other than "…" opens. */
export function ActionSheet({
  title,
  actions,
  visible,
  onClose,
}: MenuProps & { visible?: boolean; onClose: () => void }): ReactElement {
  const choose = (action: MenuAction): void => {
    onClose();
    // iOS shows the camera or the share sheet only once this sheet has gone.
    requestAnimationFrame(() => action.onPress());
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Stack gap="none">
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.hint}
                icon={action.icon}
                danger={action.danger}
                chevron={false}
                onPress={() => choose(action)}
              />
            ),
        )}
      </Stack>
    </Sheet>
  );
}

/** The "…" button and its menu. Nothing shows when no action applies. */
export function ActionMenu({
  label,
  tone,
  ...menu
}: MenuProps & { label?: string; tone?: Ink }): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!menu.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone={tone}
        label={label ?? t('common.moreActions')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet {...menu} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
