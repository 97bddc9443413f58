import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui';
import { ExpenseFormSheet } from './ExpenseFormSheet';

export function AddExpenseButton({ variant }: { variant: 'filled' | 'outlined' }): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <>
      <Button
        label="+ Расход"
        accessibilityLabel="Добавить расход"
        variant={variant}
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && <ExpenseFormSheet onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
