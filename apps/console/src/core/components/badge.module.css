.badge {
  display: grid;
  flex: none;
  place-content: center;
  width: var(--badge-size, var(--size-badge));
  height: var(--badge-size, var(--size-badge));
  border: var(--badge-border, none);
  border-radius: var(--radius-round);
  box-shadow: var(--badge-shadow, none);
  font: var(--badge-font, var(--font-secondaryStrong));
  white-space: nowrap;

  & > :is(svg, img) {
    width: calc(var(--badge-size, var(--size-badge)) / 2);
    height: auto;
  }
}
