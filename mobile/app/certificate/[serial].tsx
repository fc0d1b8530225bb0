export { CertificateCheckScreen as default } from '@/components/certificates/CertificateCheckScreen';
