import { t } from 'i18next';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { Card } from './Card';
import type { LucideIcon } from './Icon';
import { RadioRow, Row } from './Row';
import { SheetContent } from './SheetContent';
import { presentSheet } from './sheetStore';

interface SheetItem {
  title: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
}

export interface MenuAction extends SheetItem {
  onPress: () => unknown;
  isDestructive?: boolean;
}

function getDividerInset(items: readonly SheetItem[]) {
  return items.some((item) => item.icon ?? item.leading) ? 'icon' : 'text';
}

/** `false` entries are skipped, so an action can be conditional. */
export function showMenu({
  title,
  actions,
}: {
  title?: string;
  actions: readonly (MenuAction | false)[];
}): void {
  const availableActions = actions.filter((action) => action !== false);
  void presentSheet((close) => (
    <SheetContent title={title}>
      <Card dividerInset={getDividerInset(availableActions)}>
        {availableActions.map(({ onPress, ...rowProps }, index) => (
          <Row
            key={index}
            {...rowProps}
            hasChevron={false}
            onPress={() => {
              close();
              onPress();
            }}
          />
        ))}
      </Card>
    </SheetContent>
  ));
}

interface ChoiceOptions<TValue> {
  title: string;
  message?: string;
  options: readonly (SheetItem & { value: TValue })[];
  selectedValue?: TValue;
}

/** Resolves to undefined when the sheet is dismissed. */
export function chooseOption<TValue>({
  title,
  message,
  options,
  selectedValue,
}: ChoiceOptions<TValue>): Promise<TValue | undefined> {
  return presentSheet<TValue>((close) => (
    <SheetContent title={title} message={message}>
      <Card dividerInset={getDividerInset(options)}>
        {options.map(({ value, ...rowProps }, index) => (
          <RadioRow
            key={index}
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => close(value)}
          />
        ))}
      </Card>
    </SheetContent>
  ));
}

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmationOptions): Promise<boolean> {
  const isConfirmed = await presentSheet<boolean>((close) => (
    <SheetContent
      title={title}
      message={message}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => close(true)}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={() => close(false)} />
        </>
      }
    />
  ));
  return isConfirmed === true;
}
