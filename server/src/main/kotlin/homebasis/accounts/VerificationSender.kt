package homebasis.accounts

import homebasis.database.Database
import homebasis.http.InvalidFieldException
import homebasis.mail.Mail
import homebasis.mail.Mailer
import homebasis.settings.Settings
import jakarta.inject.Singleton

/**
 * Every request sends one mail, whether or not the address has an account. The response, its timing, its rate limits
 * and its errors are the same in both cases, which prevents account enumeration.
 */
@Singleton
class VerificationSender(
    private val settings: Settings,
    private val database: Database,
    private val verifications: MailVerifications,
    private val rateLimiter: RateLimiter,
    private val mailer: Mailer,
) {
    /** For a sign-up or an email change, which require an unregistered address. */
    fun sendToNewAddress(request: VerificationRequest) = withMailQuota(request.email) { owner ->
        // The request is stored for a registered address too. Otherwise `unconfirmed` at sign-in would reveal which
        // addresses are registered.
        issueAndSend(request, replacementMail = owner?.let { buildAlreadyRegisteredMail(it.email, settings.publicUrl) })
    }

    /** For a magic link or a password reset, which require a registered address. */
    fun sendToAccount(purpose: Purpose, email: String) = withMailQuota(email) { owner ->
        if (owner == null) {
            deliverMail(buildNotRegisteredMail(email, purpose, settings.publicUrl), purpose)
        } else {
            issueAndSend(VerificationRequest(purpose, email, owner.id))
        }
    }

    private fun withMailQuota(email: String, send: (owner: User?) -> Unit) {
        rateLimiter.consumeQuota(MAILS_PER_ADDRESS, email)
        val owner = database.withHandle { it.findUser(email) }
        runCatching { send(owner) }.onFailure { rateLimiter.releaseQuota(MAILS_PER_ADDRESS, email) }.getOrThrow()
    }

    private fun issueAndSend(request: VerificationRequest, replacementMail: Mail? = null) {
        val proof = verifications.issueProof(request)
        val mail = replacementMail ?: buildVerificationMail(request.email, request.purpose, settings.publicUrl, proof)
        runCatching { deliverMail(mail, request.purpose) }.onFailure { verifications.revokeProof(proof) }.getOrThrow()
    }

    private fun deliverMail(mail: Mail, purpose: Purpose) {
        if (mailer.sendMail(mail)) return
        val field = if (purpose == Purpose.EMAIL_CHANGE) "newEmail" else "email"
        throw InvalidFieldException(field, "Email cannot be delivered to this address. Check its spelling.")
    }
}
