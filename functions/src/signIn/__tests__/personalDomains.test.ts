import { isPersonalDomain } from '@/functions/src/signIn/personalDomains';

const listOf = (domains) => domains.trim().split(/\s+/);

test.each(
  listOf(`
  hotmail.fi live.se yahoo.ne.jp gmx.ch zohomail.com posteo.net outlook.com.vn yahoo.com.ar
  suomi24.fi elisanet.fi kolumbus.fi saunalahti.fi pp.inet.fi welho.com dnainternet.net iki.fi
  naver.com kakao.com fastmail.com tuta.com hey.com pm.me proton.me mailbox.org eu.gmail.com
  privaterelay.appleid.com duck.com mozmail.com addy.io simplelogin.com mailinator.com spb.ru
`),
)('%s is personal', (domain) => {
  expect(isPersonalDomain(domain)).toBe(true);
});

test.each(
  listOf(`
  bt.com easypost.com ancestry.com nus.edu.sg comp.nus.edu.sg columbia.edu justice.gov.za
  acme.com.ar acme.org.ua acme.spb.ru acme.onmicrosoft.com live.acme.com elisa.fi dna.fi
`),
)('%s is an employer', (domain) => {
  expect(isPersonalDomain(domain)).toBe(false);
});
