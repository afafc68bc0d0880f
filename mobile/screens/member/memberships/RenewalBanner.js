const RenewalBanner = () => null;

export default RenewalBanner;
