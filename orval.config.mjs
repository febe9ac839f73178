export default {
  api: {
    input: 'server/openapi.yaml',
    output: {
      client: 'zod',
      mode: 'single',
      target: 'src/api/generated/schemas.js',
      fileExtension: '.js',
      override: { zod: { dateTimeOptions: { offset: true } } },
    },
  },
};
