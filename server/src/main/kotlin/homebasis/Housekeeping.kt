package homebasis

import homebasis.accounts.AccountDeletion
import homebasis.accounts.MailProofs
import homebasis.accounts.RateLimits
import homebasis.accounts.Sessions
import homebasis.files.FileRemovals
import homebasis.files.FileStore
import io.micronaut.scheduling.annotation.Scheduled
import jakarta.inject.Singleton

/** Finishes what a crash interrupted and drops what has expired. Safe to run on several servers at once. */
@Singleton
class Housekeeping(
    private val accountDeletion: AccountDeletion,
    private val fileRemovals: FileRemovals,
    private val files: FileStore,
    private val sessions: Sessions,
    private val mailProofs: MailProofs,
    private val rateLimits: RateLimits,
) {
    @Scheduled(initialDelay = "10m", fixedDelay = "10m")
    fun sweep() {
        accountDeletion.finishAll()
        fileRemovals.finishAll()
        files.removeAbandonedUploads()
        sessions.removeExpired()
        mailProofs.removeExpired()
        rateLimits.removeExpired()
    }
}
