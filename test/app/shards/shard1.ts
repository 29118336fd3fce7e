import { describeShard } from '../../support/app/describeShard';

describeShard(1);
