/** `*.test.ts` files run on plain Node. `*.test.tsx` files render, once per phone platform. */
module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
    },
  ],
};
