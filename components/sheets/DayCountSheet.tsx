import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { dayCountSchema } from '@/domain/fieldSchemas';

import { FormSheet } from './FormSheet';
import { TextField } from '../forms/TextField';

const formSchema = z.object({ dayCount: dayCountSchema });

interface DayCountSheetProps {
  title: string;
  label: string;
  hint: string;
  initialDayCount: number;
  onSubmit(dayCount: number): Promise<void>;
  onClose(): void;
  /** Shown below the field. */
  children?: ReactNode;
}

/** Edits a setting that is a number of days. */
export function DayCountSheet({
  title,
  label,
  hint,
  initialDayCount,
  onSubmit,
  onClose,
  children,
}: DayCountSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { dayCount: String(initialDayCount) },
  });
  return (
    <FormSheet title={title} form={form} onSubmit={({ dayCount }) => onSubmit(dayCount)} onClose={onClose}>
      <TextField
        control={form.control}
        name="dayCount"
        label={label}
        hint={hint}
        keyboardType="number-pad"
        autoFocus
      />
      {children}
    </FormSheet>
  );
}
