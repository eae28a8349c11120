module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{domain,server,src,test,dev}/**/*.test.ts'],
      transform: { '\\.[jt]s$': '@swc/jest' },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
  ],
};
