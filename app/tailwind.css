@tailwind base;
@tailwind components;
@tailwind utilities;

/* Only a browser lets long text squeeze the icon beside it. */
svg {
  flex-shrink: 0;
}
