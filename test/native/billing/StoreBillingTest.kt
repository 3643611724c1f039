import expo.modules.storebilling.DeferredSignal
import expo.modules.storebilling.Offer
import expo.modules.storebilling.PricingPhase
import expo.modules.storebilling.selectOffer

private val regularPhase = PricingPhase("$14.99", 14_990_000, "P1Y")
private val basePlan = Offer("base", listOf(regularPhase))
private val trialOffer = Offer("trial", listOf(PricingPhase("Free", 0, "P1W"), regularPhase))
private val discountOffer = Offer("discount", listOf(PricingPhase("$4.99", 4_990_000, "P1Y"), regularPhase))

private fun testPrefersTheFreeTrial() {
    check(selectOffer(listOf(basePlan, trialOffer))?.trialPeriod == "P1W")
}

private fun testSkipsADiscountedOffer() {
    check(selectOffer(listOf(discountOffer, basePlan)) == basePlan)
}

private fun testBasePlanHasNoTrial() {
    check(basePlan.trialPeriod == null)
}

private fun testDeliversEarlierSignalsOnceWhenAListenerIsAdded() {
    val signal = DeferredSignal()
    var callCount = 0
    repeat(2) { signal.emit() }
    repeat(2) { signal.setListener { callCount += 1 } }
    check(callCount == 1) { "Expected callCount=1, received $callCount" }
}

fun main() {
    testPrefersTheFreeTrial()
    testSkipsADiscountedOffer()
    testBasePlanHasNoTrial()
    testDeliversEarlierSignalsOnceWhenAListenerIsAdded()
    println("The Kotlin billing tests passed")
}
