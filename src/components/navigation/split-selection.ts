import { router } from 'expo-router';

// The record beside a list is in the address, so that it lasts through a rotation or a reload.

export function select(id: string): void {
  router.setParams({ selected: id });
}

export function deselect(): void {
  router.setParams({ selected: undefined });
}
