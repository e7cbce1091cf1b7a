import '@takeout/domain/test/seed-property-tests';
