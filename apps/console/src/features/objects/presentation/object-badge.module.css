.unit {
  width: var(--badge-size, var(--size-badge));
  height: var(--badge-size, var(--size-badge));
  object-fit: contain;
}
