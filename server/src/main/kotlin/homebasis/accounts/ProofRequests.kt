package homebasis.accounts

import homebasis.database.Database
import homebasis.http.invalid
import homebasis.mail.Mail
import homebasis.mail.Mailer
import homebasis.settings.Settings
import jakarta.inject.Singleton

/**
 * Every request sends one mail, whether or not the address has an account. So the reply, its timing, its limits and its
 * failures are the same either way, and only the mailbox's owner learns which it is.
 */
@Singleton
class ProofRequests(
    private val settings: Settings,
    private val database: Database,
    private val proofs: MailProofs,
    private val rateLimits: RateLimits,
    private val mailer: Mailer,
) {
    /** To sign up with an address, or to move an account to it. */
    fun forFreeAddress(attempt: Attempt) = withinLimit(attempt.email) { owner ->
        // Even an attempt that can never be confirmed is kept, or "unconfirmed" at sign-in would tell the two apart.
        record(attempt, mailInstead = owner?.let { alreadyRegisteredMail(it.email, settings.publicUrl) })
    }

    /** To get into the account that has an address. */
    fun forAccount(purpose: Purpose, email: String) = withinLimit(email) { owner ->
        if (owner == null) {
            deliver(notRegisteredMail(email, purpose, settings.publicUrl))
        } else {
            record(Attempt(purpose, email, owner.id))
        }
    }

    private fun withinLimit(email: String, send: (owner: User?) -> Unit) {
        rateLimits.spend(MAILS_TO_ADDRESS, email)
        val owner = database.connect { it.findUser(email) }
        runCatching { send(owner) }.onFailure { rateLimits.refund(MAILS_TO_ADDRESS, email) }.getOrThrow()
    }

    private fun record(attempt: Attempt, mailInstead: Mail? = null) {
        val proof = proofs.issue(attempt)
        val mail = mailInstead ?: proofMail(attempt.email, attempt.purpose, settings.publicUrl, proof.token, proof.code)
        runCatching { deliver(mail) }.onFailure { proofs.withdraw(proof) }.getOrThrow()
    }

    private fun deliver(mail: Mail) {
        if (!mailer.send(mail)) throw invalid("email", "Email cannot be delivered to this address. Check its spelling.")
    }
}
