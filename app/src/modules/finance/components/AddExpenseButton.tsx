import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui';
import { ExpenseFormSheet } from './ExpenseFormSheet';

export function AddExpenseButton(): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <>
      <Button
        label="+ Расход"
        accessibilityLabel="Добавить расход"
        variant="outlined"
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && <ExpenseFormSheet onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
