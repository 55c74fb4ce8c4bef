import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './backend/openapi.json',
  output: './types/generated',
  plugins: [{ name: '@hey-api/client-axios', throwOnError: true }, '@tanstack/react-query'],
});
