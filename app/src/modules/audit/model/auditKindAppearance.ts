import type { AuditKind } from '@domkrat/core/audit/auditKinds';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { PercentIcon } from 'phosphor-react-native/src/icons/Percent';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { Tone } from '../../../theme';
import type { IconComponent } from '../../../ui';

interface KindAppearance {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

export const AUDIT_KIND_APPEARANCE: Record<AuditKind, KindAppearance> = {
  discount: { label: 'Скидки', icon: PercentIcon, tone: 'warning' },
  deletion: { label: 'Удаления', icon: TrashIcon, tone: 'error' },
  refund: { label: 'Возвраты', icon: ArrowUUpLeftIcon, tone: 'error' },
  stock: { label: 'Склад', icon: PackageIcon, tone: 'warning' },
  team: { label: 'Права', icon: KeyIcon, tone: 'brand' },
  price: { label: 'Цены', icon: TagIcon, tone: 'brand' },
  client: { label: 'Клиенты', icon: UsersIcon, tone: 'brand' },
  account: { label: 'Счета и долги', icon: BankIcon, tone: 'brand' },
  till: { label: 'Касса', icon: CashRegisterIcon, tone: 'brand' },
  expense: { label: 'Расходы', icon: ReceiptIcon, tone: 'brand' },
  payroll: { label: 'Зарплата', icon: HandCoinsIcon, tone: 'brand' },
  settings: { label: 'Настройки', icon: GearIcon, tone: 'neutral' },
};
