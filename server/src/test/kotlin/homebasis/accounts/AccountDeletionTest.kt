package homebasis.accounts

import homebasis.support.PASSWORD
import homebasis.support.TestServer
import homebasis.support.TestUser
import homebasis.support.buildFile
import homebasis.support.buildRow
import homebasis.support.generateEmail
import homebasis.support.startPausedUpload
import io.kotest.assertions.withClue
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.collections.shouldHaveSize
import io.kotest.matchers.file.shouldNotExist
import io.kotest.matchers.shouldBe
import io.kotest.matchers.shouldNotBe
import io.mockk.clearMocks
import io.mockk.every
import io.mockk.spyk
import java.io.IOException

class AccountDeletionTest : FunSpec({
    val server = autoClose(TestServer(wrapFileStore = { spyk(it) }))

    fun createFullAccount(): TestUser {
        val user = server.signUp()
        user.saveSettings(buildRow("settings", "id" to user.id))
        user.postJson("/account/email", "newEmail" to generateEmail(), "password" to PASSWORD)
        server.postJson("/auth/sign-up", "email" to user.email, "password" to PASSWORD)
        val property = user.createProperty()
        for (table in listOf("expenses", "adjustments", "projects", "saleEstimates", "conflicts")) {
            property.saveRows(property.buildChild(table))
        }
        property.saveRows(property.createExpense().createErasure())
        property.createUploadedDocument()
        return user
    }

    afterTest {
        clearMocks(server.fileStore)
        server.executeSql("TRUNCATE users, deleted_accounts, rate_limits CASCADE")
        server.filesDirectory.resolve("users").deleteRecursively()
    }

    test("only the account's id remains in the database") {
        val user = createFullAccount()
        server.dumpTables().filterValues { it.isEmpty() }.keys shouldBe setOf("deleted_accounts", "file_removals")

        user.deleteAccount().shouldHaveStatus(204)

        val remainingRows = server.dumpTables().filterValues { it.isNotEmpty() }
        remainingRows - "rate_limits" shouldBe mapOf("deleted_accounts" to listOf("(${user.id})"))
        withClue("the counters of the client's IP address and of the unconfirmed new email address") {
            remainingRows.getValue("rate_limits") shouldHaveSize 2
        }
    }

    test("the account's directory is removed") {
        val user = createFullAccount()

        user.deleteAccount()

        server.filesDirectory.resolve("users/${user.id}").shouldNotExist()
    }

    test("another account keeps its rows and files") {
        val property = server.signUp().createProperty()
        val document = property.createUploadedDocument()

        createFullAccount().deleteAccount()
        server.runCleanup()

        property.downloadFile(document).bytes shouldBe buildFile()
    }

    test("another device's refresh reports the deletion") {
        val user = server.signUp()
        val otherSession = user.startOtherSession()

        user.deleteAccount()

        otherSession.refreshSession().shouldHaveError(401, "account_deleted")
    }

    test("the cleanup job completes a deletion that failed before the files were removed") {
        val user = createFullAccount()
        every { server.fileStore.removeUserFiles(any()) } throws IOException()
        user.deleteAccount().shouldHaveError(500, "server_error")
        user.listFiles() shouldHaveSize 1
        clearMocks(server.fileStore)

        server.runCleanup()

        server.filesDirectory.resolve("users/${user.id}").shouldNotExist()
    }

    test("an upload in progress leaves no file or directory") {
        val user = server.signUp()
        val file = buildFile(500_000)
        val upload = server.startPausedUpload(user.client, user.createProperty().createDocument(file), file)

        user.deleteAccount()

        upload.finishUpload() shouldBe 401
        server.listFiles().shouldBeEmpty()
        server.filesDirectory.resolve("users/${user.id}").shouldNotExist()
    }

    test("the address can sign up again, as a new empty account") {
        val deletedUser = createFullAccount()
        deletedUser.deleteAccount()

        val newUser = server.signUp(deletedUser.email)

        newUser.id shouldNotBe deletedUser.id
        newUser.getAccount().body["properties"].size() shouldBe 0
    }
})
