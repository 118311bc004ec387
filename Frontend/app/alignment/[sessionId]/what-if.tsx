export { WhatIfScreen as default } from '../../../components/corrections/WhatIfScreen';
