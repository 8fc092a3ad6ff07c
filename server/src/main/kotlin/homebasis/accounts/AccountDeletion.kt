package homebasis.accounts

import homebasis.database.Database
import homebasis.database.getUuid
import homebasis.database.selectList
import homebasis.files.FileStore
import homebasis.settings.Settings
import io.micronaut.http.HttpStatus
import io.micronaut.http.annotation.Controller
import io.micronaut.http.annotation.Delete
import io.micronaut.http.annotation.RequestAttribute
import io.micronaut.http.annotation.Status
import io.micronaut.scheduling.TaskExecutors
import io.micronaut.scheduling.annotation.ExecuteOn
import jakarta.inject.Singleton
import java.util.UUID

@Controller("/account")
@ExecuteOn(TaskExecutors.BLOCKING)
class AccountDeletionController(private val deletion: AccountDeletion) {
    @Delete
    @Status(HttpStatus.NO_CONTENT)
    fun deleteAccount(@RequestAttribute(CALLER) caller: Caller) = deletion.deleteAccount(caller.userId)
}

@Singleton
class AccountDeletion(
    private val settings: Settings,
    private val database: Database,
    private val fileStore: FileStore,
    private val rateLimiter: RateLimiter,
) {
    /** One transaction records [userId] in `deleted_accounts` and deletes its rows, which cascade from `users`. */
    fun deleteAccount(userId: UUID) {
        database.inTransaction { handle ->
            val user = handle.lockUser(userId) ?: return@inTransaction
            handle.execute("INSERT INTO deleted_accounts VALUES (?) ON CONFLICT DO NOTHING", userId)
            handle.execute("DELETE FROM mail_verifications WHERE email = ?", user.email)
            handle.execute("DELETE FROM users WHERE id = ?", userId)
            rateLimiter.resetQuota(handle, MAILS_PER_ADDRESS, user.email)
            rateLimiter.resetQuota(handle, PASSWORD_FAILURES_PER_ADDRESS, user.email)
            rateLimiter.resetQuota(handle, settings.requestsPerAccount, "$userId")
        }
        fileStore.removeUserFiles(userId)
    }

    /** Removes the rows and files of every user in `deleted_accounts`. A crash or a restored backup can leave some. */
    fun purgeDeletedAccounts() {
        val userIdsWithFiles = fileStore.listUserIds().toTypedArray()
        database.withHandle { handle ->
            handle.selectList(
                """
                SELECT user_id FROM deleted_accounts
                WHERE user_id IN (SELECT id FROM users UNION ALL SELECT unnest(?::uuid[]))
                """,
                userIdsWithFiles,
            ) { getUuid("user_id") }
        }.forEach(::deleteAccount)
    }
}
