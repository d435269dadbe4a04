@tailwind base;
@tailwind components;
@tailwind utilities;

:root {
  --css-interop-darkMode: class dark;
}
